export type WaterRoutes = {
  Water: undefined;
  IrrigationLogs: { tunnelId?: string } | undefined;
  IrrigationForm: { irrigationLogId?: string; tunnelId?: string } | undefined;
  IrrigationRound: undefined;
  Recipes: undefined;
  Recipe: { recipeId: string };
  RecipeForm: { recipeId?: string } | undefined;
};

export type WaterErrorCode =
  | 'water.errors.emptyRound'
  | 'water.errors.noIngredients'
  | 'water.errors.duplicateIngredient'
  | 'water.errors.ingredientMissing'
  | 'water.errors.ingredientNeedsIntervals';
