import { screen } from '@testing-library/react-native';
import { BodyProfileInputSchema } from 'wislet-client/schemas';
import { fillFields, pickOption, pressButtons } from '../support/actions';
import { createProduct, operator } from '../support/api';
import { createShirt, openProduct } from '../support/products';

/** chartRows holds the measurements of each variant, in order. */
async function createProductWithChart(variants: object[], chartRows: object[]) {
  const product = await createProduct({ variants });
  const sizeChart = chartRows.map((row, index) => ({ variantId: product.variants[index].id, ...row }));
  await operator.patch(`/operator/products/${product.id}`, { sizeChart });
  return product;
}

function createShoes() {
  return createProductWithChart(
    [{ options: { size: '41' } }, { options: { size: '42' } }],
    [{ footCm: 26 }, { footCm: 26.7 }],
  );
}

describe('Find my size', () => {
  it('suggests M with high confidence for chest 96 and waist 82', async () => {
    await openProduct(await createShirt(), { chestCm: 96, waistCm: 82 });

    await pressButtons('Find my size');

    expect(await screen.findByText('We suggest M')).toBeOnTheScreen();
    expect(screen.getByText('High confidence')).toBeOnTheScreen();
    expect(screen.getByText('This is an estimate, for guidance only.')).toBeOnTheScreen();
  });

  it('opens Body profile when there is none', async () => {
    await openProduct(await createShirt());

    await pressButtons('Find my size');

    expect(await screen.findByRole('heading', { name: 'Body profile' })).toBeOnTheScreen();
  });

  it('returns to the sheet after the profile is saved', async () => {
    await openProduct(await createShirt());
    await pressButtons('Find my size');

    await fillFields({ Height: '175', Weight: '70,5', Chest: '١٠٢', Waist: '88' });
    await pressButtons('Save');

    expect(await screen.findByText('We suggest L')).toBeOnTheScreen();
  });

  it('says that the chest is 4 cm tight although confidence is high', async () => {
    await openProduct(await createShirt(), { chestCm: 100, waistCm: 80 });

    await pressButtons('Find my size');

    expect(await screen.findByText('4 cm tight')).toBeOnTheScreen();
    expect(screen.getByText('High confidence')).toBeOnTheScreen();
  });

  it('selects the suggested size', async () => {
    await openProduct(await createShirt(), { chestCm: 96, waistCm: 82 });

    await pressButtons('Find my size', 'Choose M');

    expect(await screen.findByRole('button', { name: 'M' })).toBeSelected();
  });

  it('still names a size that is sold out', async () => {
    await openProduct(await createShirt({ mediumStock: 0 }), { chestCm: 96, waistCm: 82 });

    await pressButtons('Find my size');

    expect(await screen.findByText('This size is sold out right now.')).toBeOnTheScreen();
    expect(screen.getByText('We suggest M')).toBeOnTheScreen();
  });

  it('names the missing measurement under "Not enough data"', async () => {
    await openProduct(await createShirt(), { chestCm: 96 });

    await pressButtons('Find my size');

    expect(await screen.findByText('Add these to your body profile: waist.')).toBeOnTheScreen();
  });

  it('says that the size is sold out in the chosen colour', async () => {
    const row = { chestCm: 96, waistCm: 80 };
    const variants = [
      { options: { size: 'M', colour: 'Red' }, stock: 0 },
      { options: { size: 'M', colour: 'Blue' } },
    ];
    await openProduct(await createProductWithChart(variants, [row, row]), row);

    await pressButtons('Red', 'Find my size');

    expect(await screen.findByText(/sold out in the colour you chose/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Choose M' })).not.toBeOnTheScreen();
  });

  it('promises only the nearest row when it asks for the foot length', async () => {
    await openProduct(await createShoes(), {});

    await pressButtons('Find my size');

    expect(await screen.findByText(/Add your foot length and we'll mark the nearest row/)).toBeOnTheScreen();
  });

  it('marks the row nearest to the foot length', async () => {
    await openProduct(await createShoes(), { footCm: 26.5 });

    await pressButtons('Find my size');

    expect(await screen.findByRole('button', { name: 'Choose 42' })).toHaveTextContent(/Nearest/);
  });

  it('states a range error in the current unit', async () => {
    await openProduct(await createShirt(), { unitPref: 'imperial' });
    await pressButtons('Find my size', 'Edit my measurements');
    await fillFields({ Height: '500' });
    await pressButtons('Save');
    await screen.findByText(/\d+ (and|to) \d+/);

    await pickOption('Units', 'metric');

    const { minimum, maximum } = BodyProfileInputSchema.properties.heightCm;
    expect(screen.getByText(new RegExp(`${minimum} .* ${maximum}`))).toBeOnTheScreen();
  });

  it('is not offered for a product without a size chart', async () => {
    await openProduct(await createProduct());

    expect(screen.queryByRole('button', { name: 'Find my size' })).not.toBeOnTheScreen();
  });

  it('keeps 96 cm after ten switches to inches and back', async () => {
    await openProduct(await createShirt(), { chestCm: 96 });
    await pressButtons('Find my size', 'Edit my measurements');

    for (let index = 0; index < 10; index++) {
      await pickOption('Units', 'imperial');
      expect(screen.getByLabelText('Chest')).toHaveDisplayValue('37.8');
      await pickOption('Units', 'metric');
    }

    expect(screen.getByLabelText('Chest')).toHaveDisplayValue('96');
  });
});
