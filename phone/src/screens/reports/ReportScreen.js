import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Loading from '../../components/Loading';
import Notice from '../../components/Notice';
import Page from '../../components/Page';
import useReport from '../../hooks/useReport';
import text from '../../i18n';
import { printPage } from '../../services/print';
import { reportPage } from '../../services/reportPage';
import ReportCards from './ReportCards';

export default function ReportScreen({ route }) {
  const { report, loading, error } = useReport(route.params);
  const hasDrives = report.count > 0;
  return (
    <Page
      title={text.reports.title}
      footer={
        hasDrives && (
          <Button
            kind="main"
            title={text.reports.print}
            onPress={() => printPage(reportPage(report))}
          />
        )
      }
    >
      {error && <Notice tone="error" message={error.message} />}
      {loading && <Loading />}
      {hasDrives && <ReportCards report={report} />}
      {!hasDrives && !loading && !error && <EmptyState emoji="📊" {...text.reports.empty} />}
    </Page>
  );
}
