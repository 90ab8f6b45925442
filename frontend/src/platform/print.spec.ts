import { printAsync } from 'expo-print';
import { printPage } from './print';

it('names all four margins, which iOS would leave at zero, and takes a closed dialog quietly', async () => {
  jest
    .mocked(printAsync)
    .mockRejectedValue(new Error('Printing did not complete'));
  await printPage('<h1>Rota</h1>');
  expect(printAsync).toHaveBeenCalledWith({
    html: '<h1>Rota</h1>',
    margins: { top: 34, right: 34, bottom: 34, left: 34 },
  });
});
