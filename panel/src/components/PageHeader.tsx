import { Anchor, Box, Group, Text, Title } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import classes from './PageHeader.module.css';

interface PageHeaderProps {
  title: string;
  /** A link to the parent page above the title, optionally followed by `detail`. */
  breadcrumb?: { label: string; to: string; detail?: string };
  description?: string;
  tag?: ReactNode;
  actions?: ReactNode;
}

/** Also sets the document's title. */
export function PageHeader({
  title,
  breadcrumb,
  description,
  tag,
  actions,
}: PageHeaderProps) {
  useDocumentTitle(`${title} · Damla`);

  return (
    <Group justify="space-between">
      <Box flex="1 1 20rem" miw={0}>
        {breadcrumb && (
          <Text size="xs" c="dimmed">
            <Anchor component={Link} to={breadcrumb.to} size="xs" fw={600}>
              <bdi>{breadcrumb.label}</bdi>
            </Anchor>
            {breadcrumb.detail && <span> / {breadcrumb.detail}</span>}
          </Text>
        )}
        <Group gap="0 0.75rem">
          <Title miw={0}>
            <bdi>{title}</bdi>
          </Title>
          {tag}
        </Group>
        {description && <Text c="neutral">{description}</Text>}
      </Box>
      {actions && (
        <Group gap="xs" className={classes.actions}>
          {actions}
        </Group>
      )}
    </Group>
  );
}
