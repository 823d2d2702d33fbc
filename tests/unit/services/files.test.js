import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createFiles } from '../../../src/services/files';

jest.mock('expo-file-system', () => ({
  Directory: jest.fn(),
  File: Object.assign(jest.fn(), { pickFileAsync: jest.fn() }),
  Paths: { cache: 'file:///cache/' },
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

let directory;
let file;

beforeEach(() => {
  directory = { create: jest.fn(), delete: jest.fn() };
  file = {
    uri: 'file:///cache/files/backup.json',
    name: 'backup.json',
    size: 2,
    write: jest.fn(),
    move: jest.fn(),
    text: jest.fn(async () => '{}'),
  };
  Directory.mockImplementation(() => directory);
  File.mockImplementation(() => file);
  File.pickFileAsync.mockResolvedValue({ canceled: false, result: file });
});

describe('shareFile', () => {
  test('writes the file into the cache directory', async () => {
    await createFiles().shareFile({ name: 'backup.json', text: '{}' });

    expect(Directory).toHaveBeenCalledWith('file:///cache/', 'files');
    expect(directory.create).toHaveBeenCalledWith({ idempotent: true });
    expect(File).toHaveBeenCalledWith(directory, 'backup.json');
    expect(file.write).toHaveBeenCalledWith('{}');
  });

  test('passes the URI of the file to shareAsync', async () => {
    await createFiles().shareFile({ name: 'backup.json', text: '{}' });

    expect(shareAsync).toHaveBeenCalledWith('file:///cache/files/backup.json');
  });

  test('rejects without a shareAsync call when the write throws', async () => {
    file.write.mockImplementation(() => {
      throw new Error('No space left');
    });

    await expect(createFiles().shareFile({ name: 'backup.json', text: '{}' })).rejects.toThrow(
      'No space left',
    );
    expect(shareAsync).not.toHaveBeenCalled();
  });
});

describe('pickFile', () => {
  test('accepts the MIME types application/json and text/plain', async () => {
    await createFiles().pickFile();

    expect(File.pickFileAsync).toHaveBeenCalledWith({
      mimeTypes: ['application/json', 'text/plain'],
    });
  });

  test('resolves to name and sizeBytes without reading the file', async () => {
    const pickedFile = await createFiles().pickFile();

    expect(pickedFile).toMatchObject({ name: 'backup.json', sizeBytes: 2 });
    expect(file.text).not.toHaveBeenCalled();
  });

  test('resolves to a readText function that reads the picked file', async () => {
    const pickedFile = await createFiles().pickFile();

    await expect(pickedFile.readText()).resolves.toBe('{}');
  });

  test('moves the temporary copy into the cache directory', async () => {
    await createFiles().pickFile();

    expect(directory.create).toHaveBeenCalledWith({ idempotent: true });
    expect(file.move).toHaveBeenCalledWith(directory, { overwrite: true });
  });

  test('resolves to null when cancelled', async () => {
    File.pickFileAsync.mockResolvedValue({ canceled: true, result: null });

    await expect(createFiles().pickFile()).resolves.toBeNull();
  });
});

describe('deleteCopies', () => {
  test('deletes the cache directory', async () => {
    await createFiles().deleteCopies();

    expect(directory.delete).toHaveBeenCalledTimes(1);
  });
});
