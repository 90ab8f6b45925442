export { PeopleCards as InvitePrompt } from '../people/home-cards';
