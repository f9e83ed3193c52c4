import { screen } from '@testing-library/react-native';

import { listRecipes } from '@/db/queries/recipes';
import { buildStock } from '@dev/testing/inputBuilders';
import { fillField, pickOption, pressButton, renderApp } from '@dev/testing/renderApp';
import { createTestPhone } from '@dev/testing/testPhone';
import { buildRecipe } from '@dev/testing/waterBuilders';

let phone;

beforeEach(async () => {
  phone = await createTestPhone();
});

describe('the recipe form', () => {
  test('saves a rate typed in the other unit', async () => {
    const { productId } = await phone.write(buildStock, {
      name: 'Iron chelate',
      type: 'fertilizer',
      unit: 'kg',
    });
    await renderApp(phone, { route: 'RecipeForm' });
    await fillField('Name', 'Trace mix');
    await pickOption('Ingredient 1', 'Iron chelate');
    await pressButton('g', 'radio');
    await fillField('Per 1,000 L', '25');
    await pressButton('Save');
    await screen.findByText('Saved');
    const [recipe] = await phone.read(listRecipes);
    expect(recipe.items).toEqual([{ productId, baseUnitsPer1000L: 25_000 }]);
  });

  test('explains why a pesticide cannot be an ingredient', async () => {
    await phone.write(buildStock);
    await renderApp(phone, { route: 'RecipeForm' });
    await pickOption('Ingredient 1', 'Copper fungicide');
    expect(screen.getByText(/^Copper fungicide needs no-entry/)).toBeOnTheScreen();
  });
});

describe('a saved recipe', () => {
  beforeEach(async () => {
    const { recipeId } = await phone.write(buildRecipe);
    await renderApp(phone, { route: 'Recipe', params: { recipeId } });
  });

  test('calculates the doses for a typed tank size', async () => {
    await fillField('Tank size', '225');
    expect(await screen.findByText('450 g')).toBeOnTheScreen();
  });

  test('shows no doses for an ambiguous tank size', async () => {
    await fillField('Tank size', '1,250');
    await screen.findByText(/1250/);
    expect(screen.queryByText('Calcium nitrate')).toBeNull();
  });

  test('shows an edited target', async () => {
    await pressButton('Edit');
    await fillField('Target EC', '2.4');
    await pressButton('Save');
    expect(await screen.findByText('2.4 mS/cm')).toBeOnTheScreen();
  });

  test('is deleted after a confirmation', async () => {
    await pressButton('Delete');
    await screen.findByText('Delete Growth mix?');
    await pressButton('Delete');
    await screen.findByText('Deleted');
    expect(await phone.read(listRecipes)).toEqual([]);
  });
});
