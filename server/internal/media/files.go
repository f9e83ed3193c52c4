package media

import (
	"errors"
	"os"
	"path/filepath"
)

const (
	thumbnailSuffix = ".thumbnail"
	partialSuffix   = ".partial"
)

// getPath spreads files over subdirectories by the first characters of their random names.
func (s *Service) getPath(fileName string) string {
	return filepath.Join(s.Directory, fileName[:2], fileName)
}

// writeAtomically makes the file at path appear whole, and only once it is on disk.
func writeAtomically(path string, content []byte) error {
	if err := os.MkdirAll(filepath.Dir(path), 0o750); err != nil {
		return err
	}
	file, err := os.OpenFile(path+partialSuffix, os.O_WRONLY|os.O_CREATE|os.O_EXCL, 0o640)
	if err != nil {
		return err
	}
	_, err = file.Write(content)
	if err := errors.Join(err, file.Sync(), file.Close()); err != nil {
		return err
	}
	if err := os.Rename(file.Name(), path); err != nil {
		return err
	}
	directory, err := os.Open(filepath.Dir(path))
	if err != nil {
		return err
	}
	return errors.Join(directory.Sync(), directory.Close())
}

func (s *Service) removeFiles(fileName string) (err error) {
	for _, suffix := range []string{"", partialSuffix, thumbnailSuffix, thumbnailSuffix + partialSuffix} {
		err = errors.Join(err, os.RemoveAll(s.getPath(fileName)+suffix))
	}
	return err
}
