import type { ComponentType } from 'react';
import Agent from './Agent';
import FormerAgent from './FormerAgent';
import NewOwner from './NewOwner';
import Owner from './Owner';

export type Role = 'agent' | 'owner' | 'newOwner' | 'formerAgent';

export interface RoleScreens {
  Screens: ComponentType;
  /** Starts their download, where they are not there yet. */
  prepare?(): void;
}

/** A phone's bundle holds every screen. A browser downloads those of its user. */
export const roles: Record<Role, RoleScreens> = {
  agent: { Screens: Agent },
  owner: { Screens: Owner },
  formerAgent: { Screens: FormerAgent },
  newOwner: { Screens: NewOwner },
};
