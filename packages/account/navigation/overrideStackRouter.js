const REMOVAL_ACTION_TYPES = ["GO_BACK", "REPLACE", "POP_TO", "POP_TO_TOP"];

/**
 * The stack router applies these actions to the top screen, whichever screen sent them. A save that
 * finishes after the user went back would then close or replace another screen. This applies them to
 * their sender, and ignores them when `action.source` is no longer in the stack.
 */
export function overrideStackRouter(router) {
  return {
    getStateForAction(state, action, options) {
      if (!action.source || !REMOVAL_ACTION_TYPES.includes(action.type)) {
        return router.getStateForAction(state, action, options);
      }
      if (!state.routes.some((route) => route.key === action.source)) {
        return state;
      }
      return router.getStateForAction(
        state,
        { ...action, target: state.key },
        options,
      );
    },
  };
}
