export { ChoreScreen as Chore } from './chore-screen';
export { ChoreEditorScreen as ChoreEditor } from './editor/editor-screen';
