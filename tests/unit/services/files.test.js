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

describe('sharing', () => {
  test('writes the file into the cache directory', async () => {
    await createFiles().shareFile({ name: 'backup.json', text: '{}' });

    expect(Directory).toHaveBeenCalledWith('file:///cache/', 'files');
    expect(directory.create).toHaveBeenCalledWith({ idempotent: true });
    expect(File).toHaveBeenCalledWith(directory, 'backup.json');
    expect(file.write).toHaveBeenCalledWith('{}');
  });

  test('opens the share sheet with the file', async () => {
    await createFiles().shareFile({ name: 'backup.json', text: '{}' });

    expect(shareAsync).toHaveBeenCalledWith('file:///cache/files/backup.json');
  });

  test('does not share a file whose write failed', async () => {
    file.write.mockImplementation(() => {
      throw new Error('No space left');
    });

    await expect(createFiles().shareFile({ name: 'backup.json', text: '{}' })).rejects.toThrow(
      'No space left',
    );
    expect(shareAsync).not.toHaveBeenCalled();
  });
});

describe('picking', () => {
  test('offers JSON and text files', async () => {
    await createFiles().pickFile();

    expect(File.pickFileAsync).toHaveBeenCalledWith({
      mimeTypes: ['application/json', 'text/plain'],
    });
  });

  test('returns the name and size without reading the file', async () => {
    const pickedFile = await createFiles().pickFile();

    expect(pickedFile).toMatchObject({ name: 'backup.json', sizeBytes: 2 });
    expect(file.text).not.toHaveBeenCalled();
  });

  test('reads the text on request', async () => {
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

describe('deleting the copies', () => {
  test('deletes the cache directory', async () => {
    await createFiles().deleteCopies();

    expect(directory.delete).toHaveBeenCalledTimes(1);
  });
});
