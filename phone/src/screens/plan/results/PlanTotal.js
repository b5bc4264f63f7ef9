import Button from '../../../components/Button';
import TotalPanel from '../../../components/TotalPanel';
import useStartDrive from '../../../hooks/useStartDrive';
import text from '../../../i18n';

const words = text.plan.total;

export default function PlanTotal({ editor: { plan, estimate }, leadWithShare }) {
  const start = useStartDrive();
  const { passengers } = plan;
  const { chosen, vehicle, typed } = estimate;
  const asShare = leadWithShare && passengers > 1;
  const details = [
    passengers > 1 &&
      chosen.total > 0 &&
      (asShare ? words.ofWhole : words.each)(chosen, passengers),
    words.extent(chosen.route),
    !vehicle.id && words.typical(vehicle.type),
    chosen.incomplete && words.missing(chosen),
  ];
  return (
    <TotalPanel
      aria-live="polite"
      label={asShare ? words.share : words.whole}
      amount={text.plan.amount(asShare ? chosen.perPassenger : chosen.total, chosen.incomplete)}
      detail={details.filter(Boolean).join('\n')}
    >
      {vehicle.id && (
        <Button
          kind="panel"
          icon="play"
          title={words.startDrive}
          onPress={() =>
            start({ vehicle, passengers, typed, plannedCrossings: chosen.route.crossings })
          }
        />
      )}
    </TotalPanel>
  );
}
