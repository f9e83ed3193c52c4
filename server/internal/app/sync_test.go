package app_test

import (
	"net/http"
	"strings"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/require"
)

func TestAReaderMissesNothingFromConcurrentWritersOnTwoReplicas(t *testing.T) {
	const pushCount, pageSize = 20, 10
	server := startServer(t)
	reader := server.registerAccount(testEmail)
	replica := server.startReplica()
	phones := []client{server.startSession(), server.startSession(), replica.startSession(), replica.startSession()}
	cursor := reader.pullRecords("").Cursor

	var writers sync.WaitGroup
	for _, phone := range phones {
		writers.Go(func() {
			for range pushCount {
				phone.pushRecords(buildBuyers(pageSize)...)
			}
		})
	}
	var isFinished atomic.Bool
	go func() {
		writers.Wait()
		isFinished.Store(true)
	}()
	pulledCount := 0
	for isLastPull := false; !isLastPull; {
		isLastPull = isFinished.Load()
		page := reader.pullRecords("since=" + cursor)
		cursor, pulledCount = page.Cursor, pulledCount+len(page.Records)
	}

	require.Equal(t, len(phones)*pushCount*pageSize, pulledCount)
}

func TestRevisionsIncreaseWhenTheClockGoesBack(t *testing.T) {
	server := startServer(t)
	phone := server.registerAccount(testEmail)
	first := phone.pushRecords(buildBuyers(1)...)

	server.advanceClock(-day)

	require.Greater(t, phone.pushRecords(buildBuyers(1)...).Cursor, first.Cursor)
}

func TestARejectionNamesTheField(t *testing.T) {
	phone := startServer(t).registerAccount(testEmail)
	for field, value := range (object{"amountCents": -1, "date": "9 January", "category": "fuel", "batchId": "B1"}) {
		data := object{"category": "seeds", "amountCents": 100, "date": "2027-01-09"}
		data[field] = value

		result := phone.pushRecords(buildRecord("expense", data)).Results[0]

		require.ErrorContains(t, result.Error, "data."+field)
	}
}

func TestAPushOfMoreThan1000RecordsIsRefused(t *testing.T) {
	phone := startServer(t).registerAccount(testEmail)

	requireProblem(t, phone.sendPush(buildBuyers(1001)...), 413, "too_large")
}

func TestAnOversizedBodyIsRefused(t *testing.T) {
	phone := startServer(t).registerAccount(testEmail)

	requireProblem(t, phone.sendJSON("POST /sync/push", strings.Repeat("x", 8<<20)), 413, "too_large")
}

func TestAMalformedSyncRequestIsRefused(t *testing.T) {
	phone := startServer(t).registerAccount(testEmail)
	for _, route := range []string{"GET /sync/pull?since=yesterday", "GET /sync/pull?limit=0", "GET /sync/pull?limit=many", "POST /sync/push"} {
		requireProblem(t, phone.sendJSON(route, object{}), 400, "invalid_request")
	}
}

func TestSyncRepliesAreGzipped(t *testing.T) {
	phone := startServer(t).registerAccount(testEmail)

	received := phone.sendBody("GET /sync/pull", http.Header{"Accept-Encoding": {"gzip"}}, nil)

	require.Equal(t, "gzip", received.header.Get("Content-Encoding"))
}
