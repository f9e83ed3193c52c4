import { buildStock } from '@dev/testing/inputBuilders';
import { createTestPhone } from '@dev/testing/testPhone';
import { buildRecipe } from '@dev/testing/waterBuilders';

import { saveRecipe } from './recipes';
import { listRecipes } from '../queries/recipes';

let phone;

beforeEach(async () => {
  phone = await createTestPhone();
});

test.each(['pesticide', 'growthRegulator'])('refuses a %s as an ingredient', async (type) => {
  await expect(phone.write(buildRecipe, { type })).rejects.toThrow(
    'water.errors.ingredientNeedsIntervals',
  );
});

test('refuses a recipe without ingredients', async () => {
  await expect(phone.write(saveRecipe, { name: 'Mix', items: [] })).rejects.toThrow(
    'water.errors.noIngredients',
  );
});

test('refuses a product that is listed twice', async () => {
  const { productId } = await phone.write(buildStock, { type: 'fertilizer' });
  const item = { productId, baseUnitsPer1000L: 1000 };
  await expect(phone.write(saveRecipe, { name: 'Mix', items: [item, item] })).rejects.toThrow(
    'water.errors.duplicateIngredient',
  );
});

test('syncs the ingredients to a second phone', async () => {
  const { productId } = await phone.write(buildRecipe);
  const secondPhone = await phone.addPhone();
  expect(await secondPhone.read(listRecipes)).toMatchObject([
    { items: [{ productId, baseUnitsPer1000L: 2_000_000 }] },
  ]);
});
