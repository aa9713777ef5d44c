import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePinPlace, type Pin } from '../../api/places/usePinPlace.ts';
import { SavePlaceSheet } from '../../components/places/SavePlaceSheet.tsx';
import { AppText } from '../../components/ui/AppText.tsx';
import { Button } from '../../components/ui/Button.tsx';
import { Card } from '../../components/ui/Card.tsx';
import { Chip } from '../../components/ui/Chip.tsx';
import { IconButton } from '../../components/ui/IconButton.tsx';
import { useAnnouncement } from '../../hooks/common/useAnnouncement.ts';
import { useBackButton } from '../../hooks/common/useBackButton.ts';
import type { NamedPlace } from '../../store/places/places.ts';
import { shadows, spacing } from '../../theme/metrics.ts';

interface Props {
  pin: Pin;
  onRoute: (place: NamedPlace) => void;
  onReport: (place: NamedPlace) => void;
  onClose: () => void;
}

/** Names a pin and offers its actions. It is no sheet, so that the map stays usable. */
export function PinCard({ pin, onRoute, onReport, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const place = usePinPlace(pin);
  const [isSaving, setIsSaving] = useState(false);
  useBackButton(true, onClose);
  useAnnouncement(place.name);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.name}>
          <AppText role="heading" variant="metric" numberOfLines={2}>
            {place.name}
          </AppText>
          {place.context !== undefined && (
            <AppText variant="detail" color="textSecondary" numberOfLines={1}>
              {place.context}
            </AppText>
          )}
        </View>
        <IconButton
          icon="close"
          label={t('actions.close')}
          onPress={onClose}
          style={styles.close}
        />
      </View>
      <View style={styles.chips}>
        <Chip icon="bookmark-outline" label={t('actions.save')} onPress={() => setIsSaving(true)} />
        <Chip icon="warning-outline" label={t('map.pin.report')} onPress={() => onReport(place)} />
      </View>
      <Button icon="bicycle" label={t('map.pin.route')} onPress={() => onRoute(place)} />
      {isSaving && <SavePlaceSheet place={place} onClose={() => setIsSaving(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, borderWidth: 0, boxShadow: shadows.floating },
  header: { flexDirection: 'row', gap: spacing.sm },
  name: { flex: 1 },
  close: { margin: -spacing.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
