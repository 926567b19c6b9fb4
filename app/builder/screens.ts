import { BuilderScreen } from '@/app/builder/builder-screen';
import { ChangeDecisionScreen } from '@/app/builder/change-decision-screen';
import { ChoicesScreen } from '@/app/builder/choices-screen';
import { EditBuildScreen } from '@/app/builder/edit-build-screen';
import { LevelUpScreen } from '@/app/builder/level-up-screen';
import { OptionScreen } from '@/app/builder/option-screen';
import type { ScreenGetters } from '@/types/routes';
import type { BuilderRoutes } from '@/types/routes/builder';

export const builderScreens: ScreenGetters<keyof BuilderRoutes> = {
  Builder: () => BuilderScreen,
  Choices: () => ChoicesScreen,
  LevelUp: () => LevelUpScreen,
  EditBuild: () => EditBuildScreen,
  ChangeDecision: () => ChangeDecisionScreen,
  OptionDetail: () => OptionScreen,
};
