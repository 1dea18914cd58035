import { Center, Paper, Stack, Text } from '@mantine/core';
import { Award, HandCoins, HandHeart, QrCode } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Illustration } from '../../components/Illustration';
import { InfoRow } from '../../components/InfoRow';
import classes from './signIn.module.css';

const FEATURES = [
  { name: 'volunteers', icon: HandHeart },
  { name: 'events', icon: QrCode },
  { name: 'giving', icon: HandCoins },
] as const;

export function ProductSummary() {
  const { t } = useTranslation('signIn');

  return (
    <Center component="aside" visibleFrom="md" className={classes.summary}>
      <Stack gap="xl" maw={420}>
        <Text fz={30} fw={700} lh={1.33}>
          {t('slogan')}
        </Text>
        <Paper radius="xl" p={28} c="var(--damla-text)">
          <Center mb="lg">
            <Illustration icon={Award} width={260} />
          </Center>
          <Stack>
            {FEATURES.map(({ name, icon }) => (
              <InfoRow
                key={name}
                icon={icon}
                title={t(`features.${name}.title`)}
                caption={t(`features.${name}.caption`)}
              />
            ))}
          </Stack>
        </Paper>
      </Stack>
    </Center>
  );
}
