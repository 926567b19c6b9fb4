import { describe, expect, it } from 'vitest';

import { composeScene } from '@/scripts/illustrations/compose';
import { SPELL_SPECS } from '@/scripts/illustrations/specs/spells';

async function renderPixels(seed: string): Promise<Buffer> {
  const picture = await composeScene(seed, SPELL_SPECS.fireball);
  return picture.raw().toBuffer();
}

describe('composeScene', () => {
  it('renders the same pixels for the same id', async () => {
    const [first, second] = [await renderPixels('fireball'), await renderPixels('fireball')];

    expect(first.equals(second)).toBe(true);
  });

  it('renders different pixels for a different id', async () => {
    const [first, second] = [await renderPixels('fireball'), await renderPixels('other')];

    expect(first.equals(second)).toBe(false);
  });

  it('rejects an unknown motif', async () => {
    const spec = { ...SPELL_SPECS.fireball, motif: 'missing' };

    await expect(composeScene('fireball', spec)).rejects.toThrow('Unknown motif "missing"');
  });
});
