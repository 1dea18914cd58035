import { normalizeSearchText } from '@damla/common/searchText';
import type { OptionsFilter } from '@mantine/core';

/** Mantine's default filter does not match `turkiye` with `Türkiye`, or `ilk` with `İlk`. */
export const filterOptions: OptionsFilter = ({ options, search }) => {
  const searchText = normalizeSearchText(search);
  return options.filter(
    option =>
      'label' in option &&
      normalizeSearchText(option.label).includes(searchText),
  );
};
