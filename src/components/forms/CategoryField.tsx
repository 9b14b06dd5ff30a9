import { useState, type ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import { Caption } from '@/components/common/AppText';
import type { Category, CategoryReference } from '@/types/model';
import { findByName } from '@/utils/common/text';

import { Chip, ChipGroup } from './Chip';
import { FormField } from './FormField';
import { TextField } from './TextField';

interface CategoryFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, CategoryReference | null>;
  categories: Category[];
  /** Shown while the field's own value is null. */
  fallback?: CategoryReference | null;
  title?: string;
}

export function CategoryField<Values extends FieldValues>(
  props: CategoryFieldProps<Values>,
): ReactElement {
  const { control, name, categories, fallback = null, title = 'Category' } = props;
  const { field, fieldState } = useController({ control, name });
  const [shouldFocus, setShouldFocus] = useState(false);
  const reference: CategoryReference | null = field.value ?? fallback;
  const newName = reference && 'name' in reference ? reference.name : null;
  const namedCategory = newName === null ? undefined : findByName(categories, newName);
  const selectedId = reference && 'id' in reference ? reference.id : namedCategory?.id;

  function startNewCategory(): void {
    setShouldFocus(true);
    field.onChange({ name: newName ?? '' });
  }

  return (
    <FormField title={title} error={fieldState.error?.message}>
      {categories.length > 0 && (
        <ChipGroup label={title}>
          {categories.map((category) => (
            <Chip
              key={category.id}
              label={category.name}
              dotColor={category.color}
              isSelected={category.id === selectedId}
              onPress={() => field.onChange({ id: category.id })}
            />
          ))}
          <Chip
            label="New category"
            icon="add"
            isSelected={newName !== null && !namedCategory}
            onPress={startNewCategory}
          />
        </ChipGroup>
      )}
      {newName !== null && (
        <TextField
          label="New category name"
          placeholder="Office, Home, Commute…"
          shortPlaceholder="Office, Home…"
          autoFocus={shouldFocus}
          value={newName}
          isInvalid={fieldState.invalid}
          onChange={(text) => field.onChange({ name: text })}
        />
      )}
      {categories.length === 0 && !fieldState.invalid && (
        <Caption>Name a new category to group events under.</Caption>
      )}
    </FormField>
  );
}
