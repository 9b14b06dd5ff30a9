import { useState, type ReactElement } from 'react';

import { STARTER_CATEGORY_NAMES } from '@/constants/logging';
import type { Field } from '@/types/forms';
import type { Category, CategoryReference } from '@/types/model';
import { findByName } from '@/utils/common/text';

import { Chip, ChipGroup } from './Chip';
import { FormField } from './FormField';
import { TextField } from './TextField';

interface CategoryFieldProps extends Omit<Field<CategoryReference>, 'value'> {
  value: CategoryReference | null;
  categories: Category[];
  title?: string;
}

export function CategoryField(props: CategoryFieldProps): ReactElement {
  const { value, error, onChange, categories, title = 'Category' } = props;
  // Kept while another chip is selected. Null until the user has typed or tapped "New category".
  const [typedName, setTypedName] = useState<string | null>(null);
  const newName = value && 'name' in value ? value.name : null;
  const namedCategory = newName === null ? undefined : findByName(categories, newName);
  const selectedId = value && 'id' in value ? value.id : namedCategory?.id;

  function changeName(name: string): void {
    setTypedName(name);
    onChange({ name });
  }

  const categoryChips = (
    <>
      {categories.map(({ id, name, color }) => (
        <Chip
          key={id}
          label={name}
          dotColor={color}
          isSelected={id === selectedId}
          onPress={() => onChange({ id })}
        />
      ))}
      <Chip
        label="New category"
        icon="add"
        isSelected={newName !== null && !namedCategory}
        onPress={() => changeName(typedName ?? '')}
      />
    </>
  );
  const replacedName = typedName?.trim() && typedName !== newName ? [typedName] : [];
  const starterChips = [...new Set([...STARTER_CATEGORY_NAMES, ...replacedName])].map((name) => (
    <Chip
      key={name}
      label={name}
      isSelected={name === newName}
      onPress={() => onChange({ name })}
    />
  ));

  return (
    <FormField title={title} error={error}>
      <ChipGroup label={title}>{categories.length > 0 ? categoryChips : starterChips}</ChipGroup>
      {newName !== null && (
        <TextField
          label="New category name"
          placeholder={categories.length > 0 ? 'Office, Home, Commute…' : 'Or name your own'}
          shortPlaceholder="Name"
          autoFocus={typedName !== null}
          value={newName}
          isInvalid={error !== undefined}
          onChange={changeName}
        />
      )}
    </FormField>
  );
}
