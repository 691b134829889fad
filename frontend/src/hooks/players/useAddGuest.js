export { useAddGuest } from '../../components/players/useAddGuest';
