export const followChat = () => {};
