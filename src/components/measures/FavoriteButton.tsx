import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFavorite } from '../../services/queries/favorites';
import type { Measure } from '../../utils/content';
import { IconButton } from '../IconButton';
import { Star } from '../icons';

export function FavoriteButton({ measure }: { measure: Measure }): ReactElement {
  const { t } = useTranslation();
  const { isFavorite, setFavorite } = useFavorite(measure.id);
  return (
    <IconButton
      glyph={Star}
      color={isFavorite ? 'favorite' : 'controlBorder'}
      fill={isFavorite ? 'favoriteFill' : undefined}
      label={t(isFavorite ? 'measures.removeFavorite' : 'measures.addFavorite', {
        title: measure.title,
      })}
      onPress={() => setFavorite(!isFavorite)}
    />
  );
}
