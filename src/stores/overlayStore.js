import { create } from 'zustand';

/** The ids of the open sheets and dialogs, topmost last. */
export const useOverlayStore = create(() => ({ overlayIds: [] }));

/** Puts an overlay on top. Returns the function that removes it. */
export function registerOverlay(overlayId) {
  useOverlayStore.setState(({ overlayIds }) => ({ overlayIds: [...overlayIds, overlayId] }));
  return () =>
    useOverlayStore.setState(({ overlayIds }) => ({
      overlayIds: overlayIds.filter((id) => id !== overlayId),
    }));
}

export function useHasOverlay() {
  return useOverlayStore(({ overlayIds }) => overlayIds.length > 0);
}
