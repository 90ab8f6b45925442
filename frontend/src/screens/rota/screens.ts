export { RotaScreen as Rota } from '../chores/rota-screen';
export { FairnessScreen as Fairness } from '../chores/fairness-screen';
export { EvenOutScreen as EvenOut } from '../chores/even-out-screen';
