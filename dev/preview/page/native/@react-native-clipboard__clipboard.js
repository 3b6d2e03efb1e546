export default { setString: (text) => void navigator.clipboard.writeText(text) };
