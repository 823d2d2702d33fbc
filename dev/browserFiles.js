/** A download stands in for the share sheet, and the browser's file chooser for the picker. */
export function createBrowserFiles() {
  return {
    async shareFile({ name, text }) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([text]));
      link.download = name;
      link.click();
      URL.revokeObjectURL(link.href);
    },
    pickFile() {
      return new Promise((resolve) => {
        const input = document.createElement('input');
        input.type = 'file';
        input.addEventListener('cancel', () => resolve(null));
        input.addEventListener('change', () => {
          const [file] = input.files;
          resolve({ name: file.name, sizeBytes: file.size, readText: () => file.text() });
        });
        input.click();
      });
    },
    async deleteCopies() {},
  };
}
