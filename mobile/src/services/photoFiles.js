import { copyFile, DocumentDirectoryPath, exists, readFile, unlink } from '@dr.pogodin/react-native-fs';
import { v4 as newId } from 'uuid';

// A kept photo is known by its name alone, because iOS moves the folder when the app is updated.
const pathOf = (name) => `${DocumentDirectoryPath}/${name}`;

export const previewOf = async (path) => `data:image/jpeg;base64,${await readFile(path, 'base64')}`;

/** Copies a photo out of the temporary folder, which the phone may empty. Gives its name. */
export const keepPhoto = async (path) => {
    const name = `photo-${newId()}.jpg`;
    await copyFile(path, pathOf(name));
    return name;
};

/** Null when the file has gone. */
export const keptPhotoUri = async (name) => ((await exists(pathOf(name))) ? `file://${pathOf(name)}` : null);

export const erasePhoto = async (name) => {
    if (await exists(pathOf(name))) await unlink(pathOf(name));
};
