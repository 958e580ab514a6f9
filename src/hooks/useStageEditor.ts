import { useCallback, useState } from 'react';
import { createStore, useStore } from 'zustand';
import type { StageDraft } from '../core/regularity/stage';
import { createEditorState, type EditorState } from '../core/regularity/stageEditor';
import { useServices } from './useServices';

export type UpdateEditor = (update: (state: EditorState) => EditorState) => void;

/** Every change of the draft is saved at once, complete or not. */
export function useStageEditor(initialDraft: StageDraft): [EditorState, UpdateEditor] {
  const { stages } = useServices();
  const [store] = useState(() => createStore(() => createEditorState(initialDraft)));
  const updateEditor = useCallback<UpdateEditor>(
    (update) => {
      const previousDraft = store.getState().draft;
      store.setState(update);
      const { draft } = store.getState();
      if (draft !== previousDraft) void stages.saveStage(draft);
    },
    [stages, store],
  );
  return [useStore(store), updateEditor];
}
