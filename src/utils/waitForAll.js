/** Like Promise.all, but rejects only after every element of `promises` has settled. */
export async function waitForAll(promises) {
  await Promise.allSettled(promises);
  return Promise.all(promises);
}
