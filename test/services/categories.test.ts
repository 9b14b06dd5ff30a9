import { addCategory, deleteCategory, editCategory } from '@/services/categories';

import { readDataset, REPOSITORIES } from '../support/dataContext';
import { createDataset, createPopulatedDataset } from '../support/factories';

describe.each(REPOSITORIES)('category use cases on %s', (_name, openContext) => {
  it('rejects a name that differs only in case', async () => {
    await expect(
      addCategory(await openContext(), { name: 'OFFICE', color: '#C9744F' }),
    ).rejects.toThrow();
  });

  it('renames and recolors a category', async () => {
    const context = await openContext();
    await editCategory(context, 'office', { name: 'Work', color: '#C9744F' });
    expect((await readDataset(context)).categories).toMatchObject([
      { id: 'office', name: 'Work', color: '#C9744F' },
    ]);
  });

  it('deletes an unused category without a replacement', async () => {
    const context = await openContext(createDataset({ problems: [] }));
    await deleteCategory(context, 'office');
    expect((await readDataset(context)).categories).toEqual([]);
  });

  it('refuses to delete a category in use without a replacement', async () => {
    await expect(deleteCategory(await openContext(), 'office')).rejects.toThrow();
  });

  it('moves problems and occurrences to the replacement', async () => {
    const context = await openContext(createPopulatedDataset());
    await deleteCategory(context, 'office', { id: 'commute' });
    const { problems, occurrences } = await readDataset(context);
    expect([...problems, ...occurrences].map(({ categoryId }) => categoryId)).toEqual(
      Array(4).fill('commute'),
    );
  });

  it('creates the replacement of the only category', async () => {
    const context = await openContext();
    await deleteCategory(context, 'office', { name: 'Work' });
    expect((await readDataset(context)).categories).toMatchObject([{ name: 'Work' }]);
  });

  it('refuses the deleted category as its own replacement', async () => {
    await expect(deleteCategory(await openContext(), 'office', { name: 'office' })).rejects.toThrow(
      'replacement must differ',
    );
  });
});
