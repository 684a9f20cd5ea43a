import { Picker } from '@react-native-picker/picker';
import { fireEventAsync, screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';

import { AMARA, buildMember } from '../../../dev/testing/builders';
import { pressButton, pressInOrder } from '../../../dev/testing/interactions';
import { getCurrentRoute, renderApp } from '../../../dev/testing/renderApp';

jest.mock('expo-clipboard');

async function renderWithNames(nameList, options) {
  const app = await renderApp({ route: 'AddStaff', members: [AMARA], ...options });
  await app.user.paste(screen.getByLabelText('Names'), nameList);
  return app;
}

function listAddedNames(server) {
  return server.data.members.slice(1).map(({ displayName }) => displayName);
}

test('previews the names of a pasted list', async () => {
  await renderWithNames('1. Hana Sato\r\n\r\n2. Ivan Petrov ');

  expect(screen.getByText('Hana Sato')).toBeOnTheScreen();
  expect(screen.getByText('Ivan Petrov')).toBeOnTheScreen();
});

test('gives everyone the same hours target', async () => {
  const { user, server } = await renderWithNames('Hana\nIvan');
  await user.paste(screen.getByLabelText('Hours a week'), '37,5');

  await pressInOrder(user, 'Add 2 people');

  expect(server.data.members.slice(1)).toMatchObject([
    { displayName: 'Hana', contract: 'full_time', weeklyHoursTarget: 37.5 },
    { displayName: 'Ivan', contract: 'full_time', weeklyHoursTarget: 37.5 },
  ]);
});

test('lists everyone in Staff with the chosen contract', async () => {
  const nameList = '1. Hana Sato\n\n • "Ivan Petrov" \nhana sato';
  const { user } = await renderWithNames(nameList, { parentRoute: 'StaffTab' });
  await user.paste(screen.getByLabelText('Hours a week'), '22,5');
  await pressButton(/^Contract/);
  await fireEventAsync(screen.UNSAFE_getByType(Picker), 'valueChange', 'part_time', 1);
  await pressButton('Done');

  await pressButton('Add 2 people');

  for (const name of [/^Hana Sato/, /^Ivan Petrov/]) {
    expect(screen.getByRole('button', { name })).toHaveTextContent(
      /Part-time · 22.5 h · Not on the app/,
    );
  }
});

describe('a pasted table', () => {
  async function chooseColumnRole(user, columnNumber, roleName) {
    await pressButton(new RegExp(`^Column ${columnNumber},`));
    await user.press(screen.getByRole('radio', { name: new RegExp(`^${roleName}`) }));
  }

  test("sets the team's currency from the symbol of its first rates", async () => {
    const { server } = await renderWithNames(
      'Name\tHours\tRate\nHana\t20\t12.60 €\nIvan\t20\t13 €',
    );
    expect(screen.getByText(/€12\.60/)).toBeOnTheScreen();

    await pressButton('Add 2 people');

    expect(server.data.teams[0].currency).toBe('EUR');
  });

  test("gives each person their row's hours, or else those of the form", async () => {
    const { user, server } = await renderWithNames('Employee\tHours\nHana\t37,5\nIvan\t');
    await user.paste(screen.getByLabelText('Hours a week'), '20');

    await pressButton('Add 2 people');

    expect(server.data.members.slice(1)).toMatchObject([
      { displayName: 'Hana', weeklyHoursTarget: 37.5 },
      { displayName: 'Ivan', weeklyHoursTarget: 20 },
    ]);
  });

  test('asks for no hours when every row has them', async () => {
    await renderWithNames('Name\tHours\nHana\t20');

    expect(screen.queryByLabelText('Hours a week')).not.toBeOnTheScreen();
  });

  test('keeps a chosen surname column while a cell is corrected', async () => {
    const { user, server } = await renderWithNames('E1\tHana\tSato\nE2\tIvan\tPetro');
    await chooseColumnRole(user, 3, 'Surname');
    await user.paste(screen.getByLabelText('Names'), 'E1\tHana\tSato\nE2\tIvan\tPetrov');

    await pressButton('Add 2 people');

    expect(listAddedNames(server)).toEqual(['Hana Sato', 'Ivan Petrov']);
  });

  test('drops a chosen role when a table of another layout replaces it', async () => {
    const { user } = await renderWithNames('Hana\tSato\tCook\nIvan\tPetrov\tCook');
    await chooseColumnRole(user, 2, 'Surname');
    await chooseColumnRole(user, 3, 'Skills');

    await user.paste(screen.getByLabelText('Names'), 'Name\tNotes\nHana\tNew');

    expect(screen.getByRole('button', { name: /^Column 2, Ignore/ })).toBeOnTheScreen();
  });

  test('starts on the chosen row', async () => {
    const { server } = await renderWithNames('Nom\tPoste\nHana\tChef');
    await pressButton('Increase the first row');

    await pressButton('Add 1 person');

    expect(listAddedNames(server)).toEqual(['Hana']);
  });

  test('adds nobody while hours are not a number', async () => {
    const { server } = await renderWithNames('Name\tHours\nHana\t20\nIvan\tLots');

    await pressButton('Add 1 person');

    expect(screen.getByText(/^Change the hours for Ivan to a number up to 168/)).toBeOnTheScreen();
    expect(listAddedNames(server)).toEqual([]);
  });

  test('adds nobody while it has more skills than a team can have', async () => {
    const skillNames = Array.from({ length: 21 }, (_, index) => `Skill ${index}`);
    const { server } = await renderWithNames(`Name\tSkills\nHana\t${skillNames.join('/')}`);

    await pressButton('Add 1 person');

    expect(screen.getByText(/up to 20 skills, and this makes 21/)).toBeOnTheScreen();
    expect(listAddedNames(server)).toEqual([]);
  });

  test('asks for a column of names', async () => {
    const { user } = await renderWithNames('Hana\t20\nIvan\t8');
    await chooseColumnRole(user, 1, 'Ignore');

    await pressButton('Add');

    expect(screen.getByText('Tap the column that holds the names.')).toBeOnTheScreen();
  });
});

describe('the Paste button', () => {
  test('appends to the typed names once, however often it is pressed', async () => {
    Clipboard.getStringAsync.mockResolvedValue('Ivan\nJo');
    await renderWithNames('Hana');

    await pressButton('Paste');
    await pressButton('Paste');

    expect(screen.getByLabelText('Names')).toHaveDisplayValue('Hana\nIvan\nJo');
  });

  test('says so when the clipboard is empty', async () => {
    Clipboard.getStringAsync.mockResolvedValue('');
    await renderWithNames('');

    await pressButton('Paste');

    expect(screen.getByText(/^Nothing to paste/)).toBeOnTheScreen();
  });
});

test('closes after adding one person', async () => {
  const { user } = await renderWithNames('Hana', { parentRoute: 'StaffTab' });

  await pressInOrder(user, 'Add 1 person');

  expect(getCurrentRoute().name).toBe('StaffTab');
});

test('points out and skips a name that is in the team', async () => {
  const { user, server } = await renderWithNames('amara okafor\nHana');
  expect(screen.getByText('Skipped: already in the team')).toBeOnTheScreen();

  await pressInOrder(user, 'Add 1 person');

  expect(listAddedNames(server)).toEqual(['Hana']);
});

test('adds nobody while a name is too long', async () => {
  const { user, server } = await renderWithNames(`Hana\n${'a'.repeat(61)}`);

  await pressInOrder(user, 'Add 1 person');

  expect(screen.getByText(/Shorten the name marked below to 60/)).toBeOnTheScreen();
  expect(listAddedNames(server)).toEqual([]);
});

test('asks for a name when the list is blank', async () => {
  const { user } = await renderWithNames(' \n ');

  await pressInOrder(user, 'Add');

  expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
});

test('says how much room a nearly full team has', async () => {
  const members = Array.from({ length: 199 }, (_, index) => buildMember({ id: `m${index}` }));
  const { user } = await renderWithNames('Hana\nIvan', { members });

  await pressInOrder(user, 'Add 2 people');

  expect(screen.getByText(/up to 200 people. There’s room for 1 more/)).toBeOnTheScreen();
});

test('adds nobody twice when a lost response is retried', async () => {
  const { user, server } = await renderWithNames('Hana\nIvan');
  server.loseNextResponse('createMembers');
  await pressInOrder(user, 'Add 2 people');

  await pressInOrder(user, 'Retry');

  expect(server.getRequests('createMembers')).toHaveLength(2);
  expect(listAddedNames(server)).toEqual(['Hana', 'Ivan']);
});

test('adds nobody twice when the list is edited after a lost response', async () => {
  const { user, server } = await renderWithNames('Hana\nIvan');
  server.loseNextResponse('createMembers');
  await pressInOrder(user, 'Add 2 people');
  await user.paste(screen.getByLabelText('Names'), 'Hana\nIvan\nJo');

  await pressInOrder(user, 'Add 1 person');

  expect(listAddedNames(server)).toEqual(['Hana', 'Ivan', 'Jo']);
});

test('asks before discarding a pasted list', async () => {
  const { user } = await renderWithNames('Hana');

  await user.press(screen.getByLabelText('Back'));

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
