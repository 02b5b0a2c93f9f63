export default function ParkingPanel() {
  return null;
}
