// A browser already has crypto.getRandomValues.
export {};
