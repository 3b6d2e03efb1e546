export const ergKind = () => ({});
