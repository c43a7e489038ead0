export const backups = {
  backups: {
    failed: {
      title: 'The last backup failed',
      advice:
        'Your books are still on the server, but the latest payments may have no copy. Tell whoever looks after the server: its log gives the reason. It tries again every 15 minutes.',
    },
    old: {
      title: 'A backup is overdue',
      advice:
        'Your books are still on the server, but the latest payments may have no copy. Ask whoever looks after the server to restart it and read its log.',
    },
    on_one_machine: {
      title: 'No backup leaves the server',
      advice:
        'If the server’s disk fails, your books are lost with it. Ask whoever looks after the server to set BACKUP_URL. An encrypted copy is then stored elsewhere every hour.',
    },
  },
};
