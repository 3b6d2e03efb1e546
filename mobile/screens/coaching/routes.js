import CrewBuilderScreen from './CrewBuilderScreen';
import SessionEditorScreen from './SessionEditorScreen';

export const COACHING_SCREENS = { CrewBuilder: CrewBuilderScreen, SessionEditor: SessionEditorScreen };
