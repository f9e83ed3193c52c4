package api

import (
	"context"
	"io"
	"net/http"
	"os"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"ankura/server/internal/media"
	"ankura/server/internal/problem"
)

// maxUploadBodyBytes allows for the form fields around the file.
const maxUploadBodyBytes = media.MaxFileBytes + 16<<10

// PhotoStore saves and opens the photos of a farm.
type PhotoStore interface {
	StorePhoto(ctx context.Context, farmID, id string, content []byte) error
	OpenPhoto(ctx context.Context, farmID, id string, isThumbnail bool) (file *os.File, contentType string, err error)
}

// UploadMedia handles POST /media.
func (h *Handlers) UploadMedia(c *gin.Context) {
	identity, ok := h.requireIdentity(c)
	if !ok {
		return
	}
	id, content, err := readUpload(c)
	if err == nil {
		err = h.Photos.StorePhoto(c.Request.Context(), identity.FarmID, id, content)
	}
	writeResult(c, http.StatusOK, MediaResponse{RemotePath: "/media/" + id}, err)
}

// GetMedia handles GET /media/{id}.
func (h *Handlers) GetMedia(c *gin.Context, id Id, params GetMediaParams) {
	identity, ok := h.requireIdentity(c)
	if !ok {
		return
	}
	if params.Size != nil && !params.Size.Valid() {
		writeError(c, problem.New(problem.InvalidRequest, "size must be thumbnail or absent"))
		return
	}
	file, contentType, err := h.Photos.OpenPhoto(c.Request.Context(), identity.FarmID, id, params.Size != nil)
	if err != nil {
		writeError(c, err)
		return
	}
	defer file.Close()
	c.Header("Content-Type", contentType)
	http.ServeContent(c.Writer, c.Request, "", time.Time{}, file)
}

func readUpload(c *gin.Context) (id string, content []byte, err error) {
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxUploadBodyBytes)
	header, err := c.FormFile("file")
	if err != nil {
		return "", nil, convertBodyError(err, "multipart/form-data")
	}
	photoID, err := uuid.Parse(c.PostForm("id"))
	if err != nil || uuid.Validate(c.PostForm("ownerId")) != nil || !RecordType(c.PostForm("ownerType")).Valid() {
		return "", nil, problem.New(problem.InvalidRequest, "id and ownerId must be UUIDs, and ownerType a record type")
	}
	file, err := header.Open()
	if err != nil {
		return "", nil, err
	}
	defer file.Close()
	content, err = io.ReadAll(file)
	return photoID.String(), content, err
}
