// The components that a browser fetches only when it needs them, by part, and by what is drawn until
// then (see src/navigation/later). Each is a file of src/features, and is the export of the file's name
// unless another follows a colon. Whatever only these import goes with them.
export const PARTS = {
  members: {
    screen: [
      'account/screens/ProfileScreen',
      'account/screens/SignInScreen',
      'account/screens/SignUpScreen',
      'competitions/screens/WallSheetScreen',
      'dateChanges/screens/DateChangeScreen',
      'licenses/screens/CertificateScreen',
      'licenses/screens/LicenseScreen',
      'matchWeek/screens/LineupScreen',
      'matchWeek/screens/MyMatchesScreen',
      'matchWeek/screens/MyMatchScreen',
      'notifications/screens/NotificationsScreen',
      'payments/screens/PaymentsScreen',
      'profiles/screens/FavoritesScreen',
      'receipts/screens/ReceiptScreen',
      'referee/screens/RefereeScreen',
      'reports/screens/ReportPdfScreen',
      'reports/screens/ReportScreen',
      'reports/screens/ReportSigningScreen',
      'reports/screens/ResultScreen',
    ],
    section: ['home/components/Tasks'],
    nothing: [
      'account/components/AccountBanners',
      'account/components/Switcher:SwitcherKey',
      'home/components/TodaysAssignments',
      'reports/drafts/OfficialsSync',
    ],
  },
  charts: { section: ['matches/components/RunOfPoints', 'profiles/components/Level'] },
  bracket: { page: ['cups/components/BracketTab'] },
};
