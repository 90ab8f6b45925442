export { AbsencesScreen as Absences } from './absences-screen';
export { NewcomerScreen as Newcomer } from './arriving/newcomer-screen';
export { FirstEveningScreen as FirstEvening } from './first-evening/first-evening-screen';
export { LeavingScreen as Leaving } from './leaving/leaving-screen';
export { MemberScreen as Member } from './member/member-screen';
