import type { NavigationAction, NavigationState, Router } from '@react-navigation/native';

/**
 * Makes goBack, replace and popTo act on the screen that calls them. By default they act on the top screen, which
 * is another one if a link or a notification was opened while the caller's save was pending.
 */
export function targetSourceScreen<State extends NavigationState, Action extends NavigationAction>(
  router: Router<State, Action>,
): Partial<Router<State, Action>> {
  return {
    getStateForAction(state, action, options) {
      const isFromOwnScreen = state.routes.some(({ key }) => key === action.source);
      return router.getStateForAction(
        state,
        isFromOwnScreen ? { ...action, target: state.key } : action,
        options,
      );
    },
  };
}
