import Card from '../../components/Card';
import FigureLine from '../../components/FigureLine';
import FuelTollBar from '../../components/FuelTollBar';
import Notice from '../../components/Notice';
import Stack from '../../components/Stack';
import TotalPanel from '../../components/TotalPanel';
import text from '../../i18n';
import { dayAndTime, km, pesos } from '../../i18n/format';
import DailySpendChart from './DailySpendChart';

export default function ReportCards({ report }) {
  const words = text.reports;
  return (
    <>
      <TotalPanel
        label={words.heading(report.period, report.workOnly)}
        amount={pesos(report.total)}
        detail={words.extent(report)}
      />
      {report.incomplete && <Notice tone="caution" message={words.incomplete} />}
      {report.estimatedTolls && <Notice tone="caution" message={words.estimated} />}
      <Card>
        <FigureLine name={words.distance} figure={km(report.distanceKm)} />
        <FigureLine name={words.costPerKm} figure={words.perKm(report.costPerKm)} />
      </Card>
      <Card title={words.againstTolls}>
        <FuelTollBar {...report} fuelName={words.fuelOrEnergy} />
        <DailySpendChart days={report.days} />
      </Card>
      <Card title={words.byVehicle}>
        {report.byVehicle.map((vehicle) => (
          <Stack key={vehicle.id} gap="sm">
            <FigureLine
              strong
              name={vehicle.name}
              detail={`${words.extent(vehicle)} · ${words.perKm(vehicle.costPerKm)}`}
              figure={pesos(vehicle.total)}
            />
            <FuelTollBar {...vehicle} fuelName={words.fuelOrEnergy} />
          </Stack>
        ))}
      </Card>
      {report.repriced.length > 0 && (
        <Card title={words.repriced.title}>
          {report.repriced.map((drive) => (
            <FigureLine
              key={drive.id}
              name={dayAndTime(drive.startAt)}
              detail={words.repriced.drive(drive)}
              figure={pesos(drive.total)}
            />
          ))}
          <FigureLine
            strong
            name={words.repriced.before}
            figure={pesos(report.beforeRepricing.total)}
          />
        </Card>
      )}
    </>
  );
}
