import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Content } from '../../../api/community/community-mutations.ts';
import { IconButton } from '../../../components/ui/IconButton.tsx';
import { ListRow } from '../../../components/ui/ListRow.tsx';
import { ListSection } from '../../../components/ui/ListSection.tsx';
import { Sheet } from '../../../components/ui/Sheet.tsx';
import { useCurrentUser } from '../../../hooks/account/useCurrentUser.ts';
import { useContentMenu } from '../../../hooks/community/useContentMenu.ts';
import { spacing } from '../../../theme/metrics.ts';

interface Props {
  content: Content;
}

/** Offers Delete on the rider's own post or comment, and Flag and Block on anyone else's. */
export function ContentMenu({ content }: Props): ReactElement {
  const { t } = useTranslation();
  const isOwn = useCurrentUser()?.id === content.authorId;
  const { kind, isOpen, setIsOpen, runAction } = useContentMenu(content);
  const name = content.authorName;

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        color="textSecondary"
        label={t(`community.menu.${kind}.open`, { name })}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      />
      {isOpen && (
        <Sheet title={t(`community.menu.${kind}.title`, { name })} onClose={() => setIsOpen(false)}>
          {isOwn ? (
            <ListSection>
              <ListRow
                icon="trash-outline"
                tone="danger"
                title={t(`community.menu.${kind}.delete`)}
                accessory={null}
                onPress={() => runAction('delete')}
              />
            </ListSection>
          ) : (
            <ListSection>
              <ListRow
                icon="flag-outline"
                tone="warning"
                title={t(`community.menu.${kind}.flag`)}
                subtitle={t('community.menu.flagHint')}
                accessory={null}
                onPress={() => runAction('flag')}
              />
              <ListRow
                icon="ban-outline"
                tone="danger"
                title={t('community.menu.block')}
                accessory={null}
                onPress={() => runAction('block')}
              />
            </ListSection>
          )}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { marginRight: -spacing.sm } });
