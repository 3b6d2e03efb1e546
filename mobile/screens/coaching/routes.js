import SessionEditorScreen from './SessionEditorScreen';

export const COACHING_SCREENS = { SessionEditor: SessionEditorScreen };
