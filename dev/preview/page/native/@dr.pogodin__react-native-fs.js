// Files are kept in localStorage as base64, so that they outlast a restart of the app.
const slot = (path) => `file://${path}`;

export const DocumentDirectoryPath = '/documents';

export const readFile = async (path) => localStorage.getItem(slot(path));

export const writeFile = async (path, base64) => localStorage.setItem(slot(path), base64);

export const copyFile = async (from, to) => writeFile(to, await readFile(from));

export const exists = async (path) => slot(path) in localStorage;

export const unlink = async (path) => localStorage.removeItem(slot(path));

// A phone's FormData sends the file at a `{uri}`.
const append = FormData.prototype.append;
FormData.prototype.append = function (field, value, ...rest) {
    if (!value?.uri) return append.call(this, field, value, ...rest);
    const bytes = Uint8Array.from(atob(localStorage.getItem(value.uri)), (letter) => letter.charCodeAt(0));
    return append.call(this, field, new File([bytes], value.name, { type: value.type }));
};
