import type { Declaration } from '@tender-finder/domain/declarations';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Column, Divider, Text } from '../../ui';

/** The printed page's text, reflowed for the screen. */
export function DeclarationPage({
  declaration,
}: {
  declaration: Declaration;
}): ReactElement {
  const { letterhead, references, signature } = declaration;
  return (
    <Card style={styles.page}>
      <Column gap={0}>
        <Text variant="strong">{letterhead.name}</Text>
        <Text variant="caption" color="muted">
          {letterhead.lines.join('\n')}
        </Text>
      </Column>
      <Divider />
      <Text
        variant="strong"
        align="center"
        role="heading"
        aria-level={2}
        style={styles.title}
      >
        {declaration.title}
      </Text>
      {references.length > 0 && (
        <Column gap={2}>
          {references.map(({ label, value }) => (
            <Text key={label} variant="caption">
              <Text variant="label">{label}:</Text> {value}
            </Text>
          ))}
        </Column>
      )}
      <Text selectable>{declaration.paragraph}</Text>
      {declaration.clauses.map((clause, index) => (
        <Text key={clause} selectable>
          {index + 1}. {clause}
        </Text>
      ))}
      <Text align="center">{declaration.placeAndDate}</Text>
      <Column gap={4} style={styles.signature}>
        <Divider />
        <Text variant="caption" align="center">
          {[signature.name, ...signature.lines].join('\n')}
        </Text>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  page: { padding: 20, gap: 14 },
  title: { textTransform: 'uppercase' },
  signature: { width: '75%', alignSelf: 'center', paddingTop: 28 },
});
