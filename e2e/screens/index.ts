import { accountScreens } from './account';
import { complianceScreens } from './compliance';
import { farmScreens } from './farm';
import { harvestsScreens } from './harvests';
import { inputsScreens } from './inputs';
import { moneyScreens } from './money';
import { plantingScreens } from './planting';
import { plantsScreens } from './plants';
import { shellScreens } from './shell';
import { tasksScreens } from './tasks';
import { waterScreens } from './water';

/** Every screen and state that is checked and captured, by group. */
export const SCREEN_GROUPS = {
  shell: shellScreens,
  farm: farmScreens,
  planting: plantingScreens,
  plants: plantsScreens,
  tasks: tasksScreens,
  inputs: inputsScreens,
  harvests: harvestsScreens,
  water: waterScreens,
  money: moneyScreens,
  compliance: complianceScreens,
  account: accountScreens,
};
