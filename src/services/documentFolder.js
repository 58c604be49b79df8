import { Directory, File, Paths } from 'expo-file-system';

export function removeIfThere(fileOrFolder) {
  if (fileOrFolder.exists) fileOrFolder.delete();
}

/** A folder in the document directory, found afresh each time: its path changes when iOS updates the app. */
export function documentFolder(name) {
  const directory = () => new Directory(Paths.document, name);
  return {
    create: () => directory().create({ idempotent: true }),
    file: (fileName) => new File(Paths.document, name, fileName),
    // Unlike list(), this makes no native object for each of thousands of files.
    fileNames: () => (directory().exists ? directory().info().files : []),
    remove: () => removeIfThere(directory()),
  };
}
