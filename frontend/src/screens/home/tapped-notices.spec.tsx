import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { OpenFlatContext } from '../../api/flat';
import { tapped } from '../../push/tapped';
import { TappedNotices } from './tapped-notices';

const Stack = createNativeStackNavigator();
const Home = () => <Text>Home</Text>;
const Chore = ({ route }: any) => <Text>Chore {route.params.choreId}</Text>;

it('opens the subject of a notification that launched the app, and marks it seen', async () => {
  const enqueue = jest.fn(async () => null);
  const flat: any = { scope: { userId: 'ana' }, client: { enqueue } };
  tapped.set({ key: 'a key', subject: { type: 'chore', id: 'bins', turn: 0 } });
  render(
    <OpenFlatContext value={flat}>
      <NavigationContainer
        linking={{ prefixes: [], getInitialURL: async () => null }}
      >
        <Stack.Navigator>
          <Stack.Screen name="Tabs" component={Home} />
          <Stack.Screen name="Chore" component={Chore} />
        </Stack.Navigator>
        <TappedNotices />
      </NavigationContainer>
    </OpenFlatContext>,
  );
  await screen.findByText('Chore bins', {}, { timeout: 30_000 });
  expect(enqueue.mock.calls).toEqual([['seeNotices', { keys: ['a key'] }]]);
  expect(tapped.get()).toBeNull();
});
