package testserver

import (
	"github.com/stretchr/testify/require"
)

// DumpTables returns each table's rows as text, as pg_dump would write them: bytea is in hex.
func (s *Server) DumpTables() map[string][]string {
	s.t.Helper()
	tables := map[string][]string{}
	for _, table := range s.queryStrings(`SELECT tablename FROM pg_tables WHERE schemaname = current_schema() AND tablename <> 'goose_db_version'`) {
		tables[table] = s.queryStrings("SELECT stored::text FROM " + table + " stored ORDER BY 1")
	}
	return tables
}

func (s *Server) queryStrings(query string) (values []string) {
	rows, err := s.Database.Query(query)
	require.NoError(s.t, err)
	defer rows.Close()
	for rows.Next() {
		var value string
		require.NoError(s.t, rows.Scan(&value))
		values = append(values, value)
	}
	require.NoError(s.t, rows.Err())
	return values
}
