import {
  createNavigatorFactory,
  StackRouter,
  useNavigationBuilder,
} from '@react-navigation/native';
import type { ReactNode } from 'react';

function TestStackNavigator({ children }: { children: ReactNode }) {
  const { state, descriptors, NavigationContent } = useNavigationBuilder(StackRouter, { children });
  const focusedRoute = state.routes[state.index]!;
  return <NavigationContent>{descriptors[focusedRoute.key]!.render()}</NavigationContent>;
}

/** The real stack router without the card animations, whose timers would outlive a test. */
export const TestStack = createNavigatorFactory(TestStackNavigator)();
