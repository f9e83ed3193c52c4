package app_test

import (
	"bytes"
	"image"
	"image/jpeg"
	"image/png"
	"mime/multipart"
	"net/http"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"

	"ankura/server/internal/api"
	"ankura/server/internal/app"
)

const photoID = "0194487e-0000-7000-8000-000000000001"

func encodePNG(t *testing.T, width, height int) []byte {
	var encoded bytes.Buffer
	encoder := png.Encoder{CompressionLevel: png.BestSpeed}
	require.NoError(t, encoder.Encode(&encoded, image.NewGray(image.Rect(0, 0, width, height))))
	return encoded.Bytes()
}

func (c client) sendUpload(id string, content []byte) reply {
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	for name, value := range map[string]string{"id": id, "ownerType": "farm", "ownerId": c.FarmId} {
		require.NoError(c.t, form.WriteField(name, value))
	}
	file, err := form.CreateFormFile("file", "photo.jpg")
	require.NoError(c.t, err)
	_, err = file.Write(content)
	require.NoError(c.t, err)
	require.NoError(c.t, form.Close())
	return c.sendBody("POST /media", http.Header{"Content-Type": {form.FormDataContentType()}}, &body)
}

func (c client) uploadPhoto() (remotePath string) {
	return decodeReply[api.MediaResponse](c.t, c.sendUpload(photoID, encodePNG(c.t, 640, 480))).RemotePath
}

func (s testServer) listMediaFiles() []string {
	paths, err := filepath.Glob(filepath.Join(s.options.Config.MediaDirectory, "*", "*"))
	require.NoError(s.t, err)
	return paths
}

func (s testServer) waitUntilMediaIsEmpty() {
	require.Eventually(s.t, func() bool { return len(s.listMediaFiles()) == 0 }, waitTimeout, pollInterval)
}

func TestAPhotoIsServedAsItWasUploaded(t *testing.T) {
	phone := startServer(t).registerAccount(testEmail)

	require.Equal(t, encodePNG(t, 640, 480), phone.sendJSON("GET "+phone.uploadPhoto(), nil).body)
}

func TestAThumbnailFits320Pixels(t *testing.T) {
	phone := startServer(t).registerAccount(testEmail)

	received := phone.sendJSON("GET "+phone.uploadPhoto()+"?size=thumbnail", nil)

	header, err := jpeg.DecodeConfig(bytes.NewReader(received.body))
	require.NoError(t, err)
	require.Equal(t, image.Pt(320, 240), image.Pt(header.Width, header.Height))
}

func TestARepeatedUploadStoresNoMoreFiles(t *testing.T) {
	server := startServer(t)
	phone := server.registerAccount(testEmail)
	phone.uploadPhoto()
	expected := server.listMediaFiles()

	phone.uploadPhoto()

	require.Equal(t, expected, server.listMediaFiles())
}

func TestARepeatedUploadReplacesALostFile(t *testing.T) {
	server := startServer(t)
	phone := server.registerAccount(testEmail)
	phone.uploadPhoto()
	require.NoError(t, os.RemoveAll(server.options.Config.MediaDirectory))

	require.Equal(t, 200, phone.sendJSON("GET "+phone.uploadPhoto(), nil).status)
}

func TestAnUploadMustBeACompleteJPEGOrPNG(t *testing.T) {
	phone := startServer(t).registerAccount(testEmail)
	for _, content := range [][]byte{nil, []byte("<svg/>"), []byte("GIF89a"), []byte("II*\x00"), encodePNG(t, 640, 480)[:100]} {
		requireProblem(t, phone.sendUpload(photoID, content), 415, "unsupported_media")
	}
}

func TestAnUploadOver10MBIsRefused(t *testing.T) {
	phone := startServer(t).registerAccount(testEmail)

	requireProblem(t, phone.sendUpload(photoID, make([]byte, 10<<20+1)), 413, "too_large")
}

func TestAnUploadOver40MegapixelsIsRefused(t *testing.T) {
	phone := startServer(t).registerAccount(testEmail)

	requireProblem(t, phone.sendUpload(photoID, encodePNG(t, 8000, 5001)), 413, "too_large")
}

func TestAPhotoIDMustBeAUUID(t *testing.T) {
	phone := startServer(t).registerAccount(testEmail)

	requireProblem(t, phone.sendUpload("../photo", encodePNG(t, 1, 1)), 400, "invalid_request")
}

func TestAnUploadPastTheQuotaIsRefused(t *testing.T) {
	server := startServer(t, func(options *app.Options) { options.Config.MediaQuotaBytes = 10 })

	requireProblem(t, server.registerAccount(testEmail).sendUpload(photoID, encodePNG(t, 1, 1)), 413, "quota_exceeded")
}

func TestTheFileOfADeletedPhotoIsRemovedAfterItsRetention(t *testing.T) {
	server := startServer(t)
	phone := server.registerAccount(testEmail)
	phone.uploadPhoto()
	photo := buildRecord("photo", object{"ownerType": "farm", "ownerId": phone.FarmId, "takenAt": "2027-01-09T06:00:00.000Z"})
	photo["id"], photo["deleted"] = photoID, true
	phone.pushRecords(photo)

	server.advanceClock(8 * day)
	server.startReplica()

	server.waitUntilMediaIsEmpty()
}
