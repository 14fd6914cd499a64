import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Trash2 } from '../../components/icons';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { resetState } from '../../redux/store';
import { useDeleteAllData } from '../../services/queries/allData';

export function DeleteAllDataRow({ completedCount }: { completedCount: number }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { mutate: deleteAllData } = useDeleteAllData();
  const [isConfirming, setIsConfirming] = useState(false);

  const handleConfirm = (): void => {
    dispatch(resetState());
    deleteAllData();
  };

  return (
    <>
      <ListRow
        title={t('deleteAll.action')}
        titleColor="danger"
        leading={<IconTile glyph={Trash2} tone="danger" />}
        trailing={null}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('deleteAll.title')}
          text={t('deleteAll.text', { count: completedCount })}
          confirmLabel={t('deleteAll.action')}
          cancelLabel={t('deleteAll.cancel')}
          onConfirm={handleConfirm}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
