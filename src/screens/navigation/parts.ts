import type { ComponentProps, ComponentType } from 'react';
import Agent from './Agent';
import FormerAgent from './FormerAgent';
import NewOwner from './NewOwner';
import Owner from './Owner';
import SignIn from './SignIn';

export interface Part<Props = object> {
  Screens: ComponentType<Props>;
  /** Starts its download, where it is not there yet. */
  prepare?(): void;
}

export interface Parts extends Record<'agent' | 'owner' | 'newOwner' | 'formerAgent', Part> {
  signIn: Part<ComponentProps<typeof SignIn>>;
}

/** All that lies beyond Welcome. A phone's bundle holds it, and a browser downloads what it needs. */
export const parts: Parts = {
  signIn: { Screens: SignIn },
  agent: { Screens: Agent },
  owner: { Screens: Owner },
  newOwner: { Screens: NewOwner },
  formerAgent: { Screens: FormerAgent },
};
