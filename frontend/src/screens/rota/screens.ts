export { RotaScreen as Rota } from './rota-screen';
export { FairnessScreen as Fairness } from './fairness-screen';
export { EvenOutScreen as EvenOut } from './even-out-screen';
