import { PRODUCT_NAME, SOURCE_DISCLAIMER } from '@tender-finder/domain/text';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Scale from 'lucide-react-native/icons/scale';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import type { ScreenProps } from '../../platform/navigation';
import {
  Button,
  Column,
  createStyles,
  ListCard,
  ListRow,
  Logo,
  Row,
  Text,
} from '../../ui';
import { ACCOUNT_FORM_MAX_WIDTH } from './credential-fields';

export function WelcomeScreen({
  navigation,
}: ScreenProps<'Welcome'>): ReactElement {
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.page}>
      <ScrollView contentContainerStyle={styles.content}>
        <Row gap={12}>
          <Logo size={48} />
          <Text variant="title">{PRODUCT_NAME}</Text>
        </Row>
        <Text variant="display" role="heading">
          Venda para o governo sem perder licitação nem prazo
        </Text>
        <ListCard>
          <ListRow
            icon={Search}
            title="Ache pelo que você vende"
            description="A busca olha dentro dos itens, no Brasil inteiro."
          />
          <ListRow
            icon={Scale}
            title="Saiba quanto cobrar"
            description="Veja quanto o governo já pagou e quem venceu."
          />
          <ListRow
            icon={CalendarCheck}
            title="Fique em dia"
            description="Prazos e certidões no mesmo lugar, mesmo sem sinal."
          />
        </ListCard>
        <Column gap={8}>
          <Button
            label="Criar conta grátis"
            onPress={() => navigation.navigate('SignUp')}
          />
          <Button
            label="Já tenho conta"
            variant="secondary"
            onPress={() => navigation.navigate('SignIn')}
          />
        </Column>
        <Text variant="caption" color="muted" align="center">
          {SOURCE_DISCLAIMER}
        </Text>
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: ACCOUNT_FORM_MAX_WIDTH,
    alignSelf: 'center',
    justifyContent: 'center',
    padding: 24,
    gap: 24,
  },
}));
