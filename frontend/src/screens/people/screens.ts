export { JoinRotationsScreen as JoinRotations } from '../chores/join-rotations-screen';
